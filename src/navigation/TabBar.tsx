import type {ReactElement} from 'react';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Platform, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {Icon, Text, Touchable, type IconName} from '../shared/components';
import {useServices} from '../shared/hooks';
import {makeStyles, MAX_TEXT_SCALE, radius, space} from '../shared/theme';
import type {TabParams} from './routes';

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Check: 'search',
  Inbox: 'inbox',
  Family: 'family',
  KidTips: 'bulb',
  More: 'more',
};
const MAX_BADGE = 99;
/** The width that the five longest labels take side by side, at the usual text size. */
const LABELS_WIDTH = 212;
// iOS has no trait for a single tab, and VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const unread = useStore(useServices().alerts.state, inbox => inbox.unread);
  const {width} = useWindowDimensions();
  const labelScale = Math.min(width / LABELS_WIDTH, MAX_TEXT_SCALE);
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const color = selected ? 'accent' : 'secondary';
        const label = t(`common.tabs.${name}`);
        const count = name === 'Inbox' ? unread : 0;
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={selected}
            aria-label={
              count > 0 ? t('common.tabs.unread', {label, count}) : label
            }
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => {
              // The tab that is already open answers this by scrolling to its top.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            style={styles.tab}>
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon name={ICONS[name]} color={color} />
            </View>
            <Text variant="tab" color={color} maxScale={labelScale} center>
              {label}
            </Text>
            {count > 0 && (
              <View style={styles.badge}>
                <Text variant="tab" color="onAccent" maxScale={1.25}>
                  {count > MAX_BADGE ? `${MAX_BADGE}+` : count}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  selected: {backgroundColor: colors.accentTint},
  badge: {
    position: 'absolute',
    top: 3,
    left: '54%',
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
