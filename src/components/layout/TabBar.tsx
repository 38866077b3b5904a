import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SIZES } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

type FilledIconName<Name = IconName> = Name extends `${infer Base}-outline` ? Base : never;

interface TabBarProps extends BottomTabBarProps {
  /** The filled glyph for each route name. An unselected tab shows its outline. */
  icons: Record<string, FilledIconName>;
}

/** Each tab is labelled with its `title` option. */
export function TabBar({ state, descriptors, navigation, insets, icons }: TabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const label = descriptors[route.key]?.options.title ?? route.name;
        const color = isSelected ? 'accent' : 'secondaryText';
        const icon = icons[route.name];

        function selectTab(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              {icon && <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />}
            </View>
            <Text variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  tab: { flex: 1, height: SIZES.tabBar, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
}));
