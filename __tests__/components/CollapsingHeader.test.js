import {fireEventAsync, screen} from '@testing-library/react-native';
import {useContext} from 'react';
import {CollapsingHeader, ScreenScroll} from '../../src/components';
import {CollapseContext} from '../../src/components/collapsing/CollapseContext';
import {renderScreen} from '../support';

let offset;

function Content() {
  ({offset} = useContext(CollapseContext));
  return <ScreenScroll testID="list" />;
}

function setHeight(title, height) {
  return fireEventAsync(title, 'layout', {nativeEvent: {layout: {height}}});
}

test.each([60, 120])(
  'a collapsed header follows its height from 90 to %i',
  async height => {
    await renderScreen(
      <CollapsingHeader title="Pneus">
        <Content />
      </CollapsingHeader>,
    );
    // Once collapsed, this title is hidden and the bar shows another.
    const title = screen.getByText('Pneus');
    await setHeight(title, 90);
    await fireEventAsync.scroll(screen.getByTestId('list'), {
      nativeEvent: {contentOffset: {x: 0, y: 400}},
    });
    expect(offset.get()).toBe(90);

    await setHeight(title, height);

    expect(offset.get()).toBe(height);
  },
);
