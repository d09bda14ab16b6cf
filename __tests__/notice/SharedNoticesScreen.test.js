import {fireEvent, screen} from '@testing-library/react-native';
import SharedNoticesScreen from '../../src/screens/notice/SharedNoticesScreen';
import {apiMock, buildPage, renderScreen} from '../support';
import {buildNotice, NOTICE_ID} from './factories';

function renderShare() {
  const share = {
    id: 'share-1',
    notice_id: NOTICE_ID,
    notice: buildNotice(),
    sender_name: 'André Nogueira',
    message: 'Vale a pena?',
    created_at: '2020-01-03T12:00:00Z',
  };
  apiMock.onGet('/shares').reply(200, buildPage([share]));
  return renderScreen(SharedNoticesScreen);
}

test('a share shows its sender and message', async () => {
  await renderShare();

  expect(await screen.findByText('Vale a pena?')).toBeOnTheScreen();
  expect(screen.getByText('André Nogueira')).toBeOnTheScreen();
});

test('a share opens its notice', async () => {
  const {navigate} = await renderShare();

  fireEvent.press(await screen.findByText('Vale a pena?'));

  expect(navigate).toHaveBeenCalledWith('NoticeDetail', {noticeId: NOTICE_ID});
});
