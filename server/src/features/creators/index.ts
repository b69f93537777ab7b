import type { Feature } from '../../platform';
import { exportParticipations } from './export';
import { forgetParticipant } from './participations';
import { routes } from './routes';

export { joinProgramme, setCreatorRecord } from './participations';
export { createProgramme } from './programmes';
export { programmes } from './tables';

export const creators: Feature = () => ({
  routes,
  on: { memberExported: exportParticipations, memberPurged: forgetParticipant },
});
