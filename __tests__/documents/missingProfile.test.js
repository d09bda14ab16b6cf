import {screen} from '@testing-library/react-native';
import ProposalSheet from '../../src/screens/documents/ProposalSheet';
import {renderScreen} from '../support';
import {pressControl} from '../support/pressControl';
import {buildOverview} from './fixtures';

function renderSheet() {
  return renderScreen(
    <ProposalSheet
      opportunityId="card-1"
      overview={buildOverview({missing_profile_sections: ['address']})}
      onClose={() => {}}
    />,
  );
}

test("a proposal without the company's address leads to the profile", async () => {
  const {navigate} = await renderSheet();
  await screen.findByText('Falta informar: endereço');

  await pressControl('Dados para propostas');

  expect(navigate).toHaveBeenCalledWith('CompanyProfile', undefined);
});

test('an anonymous proposal needs no address', async () => {
  await renderSheet();

  await pressControl(/sem identificação/, 'radio');

  expect(screen.queryByText(/Falta informar/)).not.toBeOnTheScreen();
});
