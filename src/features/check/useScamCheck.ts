import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CheckEvent, Parsed} from '../../domain/types';
import {useAction, useServices} from '../../shared/hooks';
import {describeProblem} from '../../shared/i18n/describeVerdict';

interface ScamCheck {
  text: string;
  setText: (text: string) => void;
  /** Puts the text in the box and checks it. */
  check: (text: string) => void;
  busy: boolean;
  error: string | null;
  event: CheckEvent | null;
}

export function useScamCheck(): ScamCheck {
  const {t} = useTranslation();
  const {protection} = useServices();
  const [text, setText] = useState('');
  const [last, setLast] = useState<{
    text: string;
    outcome: Parsed<CheckEvent>;
  } | null>(null);
  const {run, busy} = useAction(async (typed: string) => {
    setText(typed);
    setLast(null);
    setLast({text: typed, outcome: await protection.check(typed)});
  });
  // A verdict must never stand beside text that it wasn't given for.
  const outcome = last?.text === text ? last.outcome : null;
  return {
    text,
    setText,
    check: run,
    busy,
    error:
      outcome && 'problem' in outcome
        ? describeProblem(t, outcome.problem)
        : null,
    event: outcome && 'value' in outcome ? outcome.value : null,
  };
}
