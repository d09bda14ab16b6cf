import {act, screen} from '@testing-library/react-native';
import {openRoute} from '../../src/navigation/openRoute';
import {pressButton} from '../support/pressControl';
import {renderApp} from '../support/renderApp';
import {NOTICE_ID, stubNotice} from './factories';

async function openNotice() {
  stubNotice();
  const {services} = await renderApp({
    route: 'NoticeDetail',
    params: {noticeId: NOTICE_ID},
  });
  await screen.findByText('Aberta');
  return services;
}

test('an open notice follows the change that a push reports', async () => {
  const services = await openNotice();
  stubNotice({status: 'suspended'});

  await act(async () =>
    services.push.emitMessage({
      title: 'Licitação suspensa',
      data: {kind: 'status_change', target_id: NOTICE_ID},
    }),
  );

  expect(await screen.findByText('Suspensa')).toBeOnTheScreen();
});

test('a notice follows a change when the user returns to it', async () => {
  await openNotice();
  await act(async () => openRoute({name: 'Alerts'}));
  stubNotice({status: 'suspended'});

  await pressButton('Voltar');

  expect(await screen.findByText('Suspensa')).toBeOnTheScreen();
});
