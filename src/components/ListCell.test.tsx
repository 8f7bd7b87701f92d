import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 82 } } };

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={0} onLayout={onLayout} />);
  return { onLayout, dispatchLayout: screen.getByTestId('cell').props.onLayout };
}

describe('ListCell', () => {
  it('forwards a layout event', () => {
    const { onLayout, dispatchLayout } = renderCell();

    dispatchLayout(LAYOUT_EVENT);

    expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
  });

  it('drops a layout event that arrives after it unmounts', () => {
    const { onLayout, dispatchLayout } = renderCell();
    screen.unmount();

    dispatchLayout(LAYOUT_EVENT);

    expect(onLayout).not.toHaveBeenCalled();
  });
});
