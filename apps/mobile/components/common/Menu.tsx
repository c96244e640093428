import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import type { IconName } from '@/constants/states';
import { RADIUS, useAppTheme } from '@/constants/theme';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useWords } from '@/hooks/useWords';
import { IconButton } from './Button';
import { Entry } from './Entry';
import { ignoringSecondTap } from './secondTap';

export interface MenuAction {
  icon: IconName;
  label: string;
  onPress(): unknown;
}

/** The app bar's three dots. Its rows are list items, because `Menu.Item` cuts a long label short. */
export function MoreMenu({ actions }: { actions: (MenuAction | false)[] }) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const toastOnFailure = useToastOnFailure();
  const [open, setOpen] = useState(false);
  const choose = ({ onPress }: MenuAction) => {
    setOpen(false);
    void toastOnFailure(async () => onPress());
  };
  return (
    <View>
      <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setOpen(true)} />
      {/* A closed menu is not mounted: Paper's fades out when it mounts, and sticks shut if it is opened meanwhile. */}
      {open && (
        <Menu
          visible
          anchor={<View style={styles.anchor} />}
          anchorPosition="bottom"
          overlayAccessibilityLabel={t('common.close')}
          contentStyle={[styles.menu, { borderColor: colors.outlineVariant }]}
          onDismiss={ignoringSecondTap(() => setOpen(false))}
        >
          {actions
            .filter((action) => action !== false)
            .map((action) => (
              <Entry key={action.label} inMenu icon={action.icon} title={action.label} onPress={() => choose(action)} />
            ))}
        </Menu>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { height: 1 },
  menu: { width: 248, borderRadius: RADIUS, borderWidth: 1 }
});
