import type { Feature } from '../../platform';
import { awardPoints } from './points';

export { awardPoints };

export const community: Feature = () => ({
  on: {
    async profileSaved(ctx, { memberId, complete }) {
      if (complete) await awardPoints(ctx, memberId, 'profileComplete', memberId);
    },
  },
});
