export { ProfileChecklistCard } from './Checklist';
export { EditProfileScreen } from './EditProfileScreen';
export { CityPicker } from './fields/CityPicker';
export { MemberCard, usePlaceLine } from './MemberCard';
export { SetupScreen } from './SetupScreen';
export { useTagSuggestions } from './useTagSuggestions';
