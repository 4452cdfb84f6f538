// The entry that ScriptedFilter.swift runs in JavaScriptCore, which has no timers, URL or crypto.
import './atob';
import {createModelScorer} from '@kithbell/model';
import {filterMessage, type Filtered} from './filterMessage';

// Swift defines these two.
declare function kithbellSha256(text: string): string;
declare function kithbellReadShard(index: number): string;

const tools = {
  sha256: kithbellSha256,
  readShard: kithbellReadShard,
  scorer: createModelScorer(),
};

Object.assign(globalThis, {
  kithbellFilter: (
    from: string,
    text: string,
    snapshotJson: string,
  ): Filtered => filterMessage(from, text, snapshotJson, tools),
});
