import {screen} from '@testing-library/react-native';
import {renderForm, typeOffer} from './ruleForm';

test('the first rule asks for the region before it lists the generated terms', async () => {
  await renderForm({params: {isFirstRun: true}});

  await typeOffer('pneus');

  await screen.findByText('O que vamos procurar');
  const titles = screen.getAllByText(
    /^(Onde você atende|O que vamos procurar)$/,
  );
  expect(titles[0]).toHaveTextContent('Onde você atende');
});
