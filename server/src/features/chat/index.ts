import type { Feature } from '../../platform';
import { routes } from './routes';

export { chatPartner } from './access';
export { appendMessage } from './append';
export { openConversation } from './conversations';

export const chat: Feature = () => ({ routes });
