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
])('%s opens %s', (url, name, params) => {
  expect(parseLink(url)).toEqual({name, params});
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
