import {waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {apiMock, getRequestBodies, USER} from '../support';
import {renderApp} from '../support/renderApp';

test('the link that launched the app is opened once the app is ready', async () => {
  Linking.getInitialURL.mockResolvedValue('certame://magic-link?token=abc');
  apiMock
    .onPost('/auth/link-preview')
    .reply(200, {email: USER.email, removes_password: false});

  await renderApp({isSignedIn: false});

  await waitFor(() =>
    expect(getRequestBodies('post', '/auth/magic-link/consume')).toEqual([
      {token: 'abc'},
    ]),
  );
});
