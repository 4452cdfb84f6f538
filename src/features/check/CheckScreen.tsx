import {useEffect, useRef, type ReactElement} from 'react';
import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Keyboard, type ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useParams, type TabParams} from '../../navigation/routes';
import {
  ActionButton,
  ActionRow,
  Button,
  IconButton,
  Screen,
  Stack,
  TextField,
  useToast,
} from '../../shared/components';
import {useAnnouncement, useServices} from '../../shared/hooks';
import {
  describeNextStep,
  describeVerdict,
} from '../../shared/i18n/describeVerdict';
import {space} from '../../shared/theme';
import {VerdictReport} from '../../shared/verdict/VerdictReport';
import {CheckIntro} from './CheckIntro';
import {useScamCheck} from './useScamCheck';

export function CheckScreen(): ReactElement {
  const {t} = useTranslation();
  const {handoff} = useServices().core.ports;
  const navigation = useNavigation<NavigationProp<TabParams, 'Check'>>();
  const sharedText = useParams<'Check'>()?.text;
  const toast = useToast();
  const animated = !useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  const scrolledTo = useRef('');
  const {text, setText, check, busy, error, event} = useScamCheck();

  useAnnouncement(
    event &&
      `${describeVerdict(t, event.result.verdict)}. ${describeNextStep(t, event.result)}`,
  );
  useEffect(() => {
    if (sharedText && !busy) {
      navigation.setParams({text: undefined});
      check(sharedText);
    }
  }, [sharedText, busy, check, navigation]);
  useEffect(() => {
    if (error || text === '') {
      scroll.current?.scrollTo({y: 0, animated: false});
    }
  }, [error, text]);

  function submit(typed: string): void {
    Keyboard.dismiss();
    check(typed);
  }

  async function paste(): Promise<void> {
    const copied = await handoff.paste();
    if (copied.trim()) {
      setText(copied);
    } else {
      toast({message: t('check.nothingCopied')});
    }
  }

  const clear = (): void => setText('');

  function reveal(eventId: string, top: number): void {
    if (scrolledTo.current !== eventId) {
      scrolledTo.current = eventId;
      scroll.current?.scrollTo({y: top - space.sm, animated});
    }
  }

  return (
    <Screen title={t('check.title')} scrollRef={scroll}>
      <TextField
        multiline
        label={t('check.label')}
        placeholder={t('check.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={text}
        error={error}
        onChangeText={setText}
        trailing={
          text !== '' && (
            <IconButton icon="close" label={t('check.clear')} onPress={clear} />
          )
        }
      />
      <ActionRow>
        <ActionButton icon="paste" label={t('check.paste')} action={paste} />
        <Button
          icon="search"
          label={t('check.submit')}
          busy={busy}
          onPress={() => submit(text)}
        />
      </ActionRow>
      {event ? (
        <Stack
          key={event.id}
          onLayout={({nativeEvent}) => reveal(event.id, nativeEvent.layout.y)}>
          <VerdictReport event={event} />
          <Button variant="quiet" label={t('check.another')} onPress={clear} />
        </Stack>
      ) : (
        <CheckIntro />
      )}
    </Screen>
  );
}
