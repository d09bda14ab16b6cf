import {fireEvent, screen} from '@testing-library/react-native';
import {useContext} from 'react';
import {CollapsingHeader, ScreenScroll} from '../../src/components';
import {CollapseContext} from '../../src/components/collapsing/CollapseContext';
import {renderScreen} from '../support';

let offset;

function Content() {
  ({offset} = useContext(CollapseContext));
  return <ScreenScroll testID="list" />;
}

function setTitleHeight(height) {
  const title = screen.getByText('Pneus');
  fireEvent(title, 'layout', {nativeEvent: {layout: {height}}});
}

test.each([60, 120])(
  'a collapsed header follows its height from 90 to %i',
  async height => {
    await renderScreen(
      <CollapsingHeader title="Pneus">
        <Content />
      </CollapsingHeader>,
    );
    setTitleHeight(90);
    fireEvent.scroll(screen.getByTestId('list'), {
      nativeEvent: {contentOffset: {x: 0, y: 400}},
    });
    expect(offset.get()).toBe(90);

    setTitleHeight(height);

    expect(offset.get()).toBe(height);
  },
);
