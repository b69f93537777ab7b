import { render, screen } from '@testing-library/react-native';
import { PointsCard } from './PointsCard';

jest.mock('@/store/session', () => ({ useMe: () => ({ points: 900 }) }));

test('a member outside the top 100 sees each rank beside the points that earned it', async () => {
  const board = (points, rank) => ({ items: [], own: { points, rank } });
  render(<PointsCard period="week" boards={{ week: board(15, 340), all: board(900, 120) }} />);
  await screen.findByText('15 points');
  expect(screen.root).toHaveTextContent(/This week#34015 pointsAll time#120900 points/);
});
