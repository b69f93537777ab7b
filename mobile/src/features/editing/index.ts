export { createDrafts, NEW_RECORD, SOLE_RECORD } from './drafts';
export { DraftNotice, EditorScreen } from './EditorScreen';
export { useEditor } from './useEditor';
export { type DraftPhoto } from './PhotoTile';
export { PhotoGrid } from './PhotoGrid';
