export { createDrafts } from './drafts';
export { DraftNotice, EditorScreen } from './EditorScreen';
export { useEditor, type Editor } from './useEditor';
