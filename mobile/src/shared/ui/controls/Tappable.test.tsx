import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from './Tappable';

let start = 0;

/** Each tap is [control, milliseconds, x]. Gives the controls that acted. */
function tapOut(...taps) {
  const acted = [];
  const control = (name, props) => <Tappable aria-label={name} onPress={() => acted.push(name)} {...props} />;
  render(
    <>
      {control('pause')}
      {control('publish')}
      {control('chip', { role: 'checkbox' })}
      {control('zoom', { repeatable: true })}
      {control('busy', { 'aria-busy': true })}
    </>,
  );
  start += 10_000;
  for (const [name, ms, pageX = 100] of taps)
    fireEvent.press(screen.getByLabelText(name), {
      nativeEvent: { pageX, pageY: 100, timestamp: start + ms },
    });
  return acted;
}

test('a second tap on the same spot does nothing, whatever lies there by then', () => {
  expect(tapOut(['pause', 0], ['pause', 80], ['publish', 300, 110], ['chip', 450])).toEqual(['pause']);
});

test('a later tap, or a quick one elsewhere, acts', () => {
  expect(tapOut(['pause', 0], ['publish', 600], ['pause', 700, 144])).toEqual(['pause', 'publish', 'pause']);
});

test('chips and steppers take every tap, and a busy control none', () => {
  expect(tapOut(['chip', 0], ['chip', 90], ['zoom', 180], ['zoom', 270], ['busy', 900])).toEqual([
    'chip',
    'chip',
    'zoom',
    'zoom',
  ]);
});
