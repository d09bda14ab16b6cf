/** @param {import('../api/schema').PageReference} reference */
export function openTenderPage(navigation, noticeId, reference) {
  navigation.navigate('AttachmentViewer', {
    noticeId,
    attachmentId: reference.attachment_id,
    entryName: reference.entry_name,
    page: reference.page,
  });
}
