// A control whose effect depends on a query waits for that query.
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import BidSection from '../../src/screens/board/detail/BidSection';
import DeleteOrganizationSheet from '../../src/screens/organization/DeleteOrganizationSheet';
import RuleFormScreen from '../../src/screens/rules/RuleFormScreen';
import AddToChecklistButton from '../../src/screens/summary/AddToChecklistButton';
import {buildCard} from '../board/fixtures';
import {
  apiMock,
  buildPage,
  deferResponse,
  ORGANIZATION,
  renderScreen,
} from '../support';
import {pressButton} from '../support/pressControl';

test('no assignee is offered until the members have loaded', async () => {
  const sendMembers = deferResponse('/members/active');
  await renderScreen(<BidSection card={buildCard()} />);
  await pressButton(/Responsável/);
  expect(screen.queryByRole('radio')).toBeNull();

  sendMembers(buildPage([{user_id: 'user-2', name: 'Caio', role: 'analyst'}]));

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('requirements cannot be added until the card has been looked up', async () => {
  const sendCards = deferResponse('/opportunities');
  await renderScreen(
    <AddToChecklistButton noticeId="1" requirements={['fgts']} />,
  );
  expect(screen.getByRole('button')).toBeDisabled();

  sendCards(buildPage([]));

  await waitFor(() => expect(screen.getByRole('button')).toBeEnabled());
});

test('an organization cannot be deleted before its billing warning could show', async () => {
  const sendEntitlement = deferResponse('/entitlement');
  await renderScreen(<DeleteOrganizationSheet onClose={() => {}} />);
  const getButton = () =>
    screen.getByRole('button', {name: 'Excluir definitivamente'});
  fireEvent.changeText(
    await screen.findByLabelText('Digite a razão social para confirmar'),
    ORGANIZATION.legal_name,
  );
  expect(getButton()).toBeDisabled();

  sendEntitlement({is_premium: true});

  await waitFor(() => expect(getButton()).toBeEnabled());
});

test("a second rule's form waits for the plan, whose gate could replace it", async () => {
  const sendEntitlement = deferResponse('/entitlement');
  apiMock.onGet('/rules').reply(200, buildPage([{id: 'rule-1'}]));
  await renderScreen(RuleFormScreen);
  await expect(screen.findByText('Nova regra')).rejects.toThrow();

  sendEntitlement({is_premium: true});

  expect(await screen.findByText('Nova regra')).toBeOnTheScreen();
});
