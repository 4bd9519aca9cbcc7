import type { ReactElement } from 'react';

import { EditorAccessGate } from '../components/editor/EditorAccessGate';
import { EditorLists } from '../components/editor/EditorLists';

export function EditorScreen(): ReactElement {
  return (
    <EditorAccessGate>
      <EditorLists />
    </EditorAccessGate>
  );
}
