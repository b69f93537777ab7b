export { reportInChat } from './reportInChat';
export { ReportSheet } from './ReportSheet';
export { useBlock } from './useBlock';
