import type { IconName } from '../basics/Icon';
import { MenuRow } from '../layout/MenuRow';
import { Column } from '../layout/stacks';
import type { Action } from '../states/Notice';
import { present } from './present';
import { Sheet } from './Sheet';

export interface MenuAction extends Action {
  icon?: IconName;
  hint?: string;
  destructive?: boolean;
  disabled?: boolean;
}

/** An action sheet. It closes as the chosen action runs; `false` entries are left out. */
export function showMenu({ title, actions }: { title: string; actions: (MenuAction | false)[] }): void {
  void present<void>((close) => (
    <Sheet title={title} onClose={close}>
      <Column gap="xs">
        {actions.map(
          (action, index) =>
            action && (
              <MenuRow
                key={index}
                {...action}
                chevron={false}
                onPress={() => {
                  close();
                  action.onPress?.();
                }}
              />
            ),
        )}
      </Column>
    </Sheet>
  ));
}
