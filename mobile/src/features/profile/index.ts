export { ProfileChecklistCard } from './Checklist';
export { CityPicker } from './fields/CityPicker';
export { MemberCard } from './MemberCard';
export { useTagSuggestions } from './useTagSuggestions';
