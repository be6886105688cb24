import { buildRewardInput } from '@test/fixtures/loans';
import { getRewardSchedule, getRewardStatus, type Reward } from './reward';
import { rewardSchema } from './rewardForm';

const TODAY = '2027-01-12';

function buildReward(overrides: Partial<Reward>): Reward {
  return { ...buildRewardInput(), createdAt: 0, isDemo: false, ...overrides };
}

it.each([
  [null, 'active'],
  ['2027-04-13', 'active'],
  ['2027-04-12', 'expiring'],
  ['2027-01-12', 'expiring'],
  ['2027-01-11', 'expired'],
])('treats points that expire on %s as %s', (expiryDate, status) => {
  expect(getRewardStatus(buildReward({ expiryDate }), TODAY)).toBe(status);
});

it('marks only the expiries that would lose points', () => {
  const rewards = [buildReward({}), buildReward({ points: 0 }), buildReward({ expiryDate: null })];
  const range = { startDate: '2027-01-01', endDate: '2027-12-31' };

  const { milestones } = getRewardSchedule({ rewards }, { range, today: TODAY, region: 'US' });

  expect(milestones).toMatchObject([{ date: '2027-08-31', amount: 42_000, currency: null }]);
});

it.each([
  ['42,000', 42_000],
  ['1.250.000', 1_250_000],
  ['٤٢٠٠٠', 42_000],
  ['12.5', undefined],
  ['-3', undefined],
])('reads %s as %s points', (text, points) => {
  expect(rewardSchema.shape.points.safeParse(text).data).toBe(points);
});
