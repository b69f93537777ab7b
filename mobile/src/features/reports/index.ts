export { askToReport, reportInChat } from './report';
export { useBlock } from './useBlock';
