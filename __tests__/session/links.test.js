import {parseLink} from '../../src/navigation/links';

test.each([
  ['certame://magic-link?token=a-B_1', 'MagicLink', {token: 'a-B_1'}],
  ['certame://reset-password?token=abc', 'ResetPassword', {token: 'abc'}],
  ['certame://invitation/?token=abc', 'Invitation', {token: 'abc'}],
  [
    'certame://notices/46634101000115-1-000010%2F2027',
    'NoticeDetail',
    {noticeId: '46634101000115-1-000010/2027'},
  ],
  [
    'certame://opportunities/card-1',
    'OpportunityDetail',
    {opportunityId: 'card-1'},
  ],
  ['certame://documents/doc-1', 'DocumentDetail', {documentId: 'doc-1'}],
  ['certame://feed', 'Home', {screen: 'Feed'}],
  ['certame://agenda', 'Agenda', undefined],
  ['certame://alerts', 'Alerts', undefined],
])('%s opens %s', (url, name, params) => {
  expect(parseLink(url)).toEqual({name, params});
});

test('a link can name the organization to open', () => {
  expect(parseLink('certame://documents/doc-1?organization=org-2')).toEqual({
    name: 'DocumentDetail',
    params: {documentId: 'doc-1'},
    organizationId: 'org-2',
  });
});

test('a link cannot set other route parameters', () => {
  expect(
    parseLink('certame://invitation?token=abc&isConfirmed=true').params,
  ).toEqual({token: 'abc'});
});

test.each([
  null,
  'certame://',
  'certame://magic-link',
  'certame://magic-link?language=en',
  'certame://magic-link?token=a&token=b',
  'certame://settings?token=abc',
  'certame://notices/%E0%A4%A',
  'other://magic-link?token=abc',
])('%s is ignored', url => {
  expect(parseLink(url)).toBeNull();
});
