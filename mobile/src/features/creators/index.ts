export { AdminProgrammesScreen } from './admin/AdminProgrammesScreen';
export { ParticipantsScreen } from './admin/ParticipantsScreen';
export { EditProgrammeScreen, NewProgrammeScreen } from './admin/ProgrammeEditor';
export { CreatorHubScreen } from './CreatorHubScreen';
export { ProgrammeScreen } from './ProgrammeScreen';
