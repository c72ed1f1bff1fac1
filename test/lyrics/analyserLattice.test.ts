import { TokenizerBuilder } from '@patdx/kuromoji';
import NodeDictionaryLoader from '@patdx/kuromoji/node';
import { expect, test } from 'vitest';
import { CLASS, CLASS_COUNT, loadIpadic } from '../../packages/lyrics/src/analyser/lattice/ipadic';
import { COSTS_IN_SONGS } from '../../packages/lyrics/src/analyser/rules/costs';
import { REINTERPRETATIONS } from '../../packages/lyrics/src/analyser/rules/reinterpretations';

const loader = new NodeDictionaryLoader({ dic_path: 'node_modules/@patdx/kuromoji/dict/' });
const tokenizer = await new TokenizerBuilder({ loader }).build();
const ipadic = loadIpadic();

test("reads the same connection costs as kuromoji's own loader", () => {
  for (const right of Object.values(CLASS)) {
    const expectedCost = tokenizer.viterbi_searcher.connection_costs.get(right, CLASS.suffix);
    expect(ipadic.connectionCosts[right * CLASS_COUNT + CLASS.suffix]).toBe(expectedCost);
  }
});

test("reads the same IPADIC records as kuromoji's own loader", () => {
  const { trie, token_info_dictionary: records } = tokenizer.viterbi_builder;
  for (const spelling of ['上', 'し', 'ギター', '思い出す', '£', '￥', '思い出さざ', '𩸽']) {
    const offsets = records.target_map[trie.lookup(spelling)] ?? [];
    const expectedCosts = offsets.map(offset => records.dictionary.getShort(offset + 4));
    expect(ipadic.spelled(spelling).map(({ cost }) => cost)).toEqual(expectedCosts);
  }
});

test('every combined pattern can be factored by its first character', () => {
  const patterns = [
    ...COSTS_IN_SONGS.map(([pattern]) => pattern),
    ...REINTERPRETATIONS.map(({ from }) => from),
  ];
  for (const { source } of patterns) {
    expect(source.replace(/\([^()]*\)/g, '')).toMatch(/^[ ^][^|]*$/);
  }
});
