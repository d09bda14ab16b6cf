import AnnotationFormScreen from './AnnotationFormScreen';
import AttachmentViewerScreen from './AttachmentViewerScreen';
import NoticeDetailScreen from './NoticeDetailScreen';
import SharedNoticesScreen from './SharedNoticesScreen';

export default [
  {name: 'NoticeDetail', component: NoticeDetailScreen},
  {name: 'AttachmentViewer', component: AttachmentViewerScreen},
  {name: 'AnnotationForm', component: AnnotationFormScreen},
  {name: 'SharedNotices', component: SharedNoticesScreen},
];
