import { transitionTo } from './transitions';

test('details and editors rise from the bottom, and other screens come from the side', () => {
  const rising = ['listing/[id]/index', 'people/[id]', 'listing/new', 'profile/edit', 'admin/ads/[id]/edit'];
  const sliding = ['chat/[id]', 'preferences', 'admin/ads/index', '(admin)'];
  expect(new Set(rising.map(transitionTo))).toEqual(new Set(['slide_from_bottom']));
  expect(new Set(sliding.map(transitionTo))).toEqual(new Set(['slide_from_right']));
});
