import { TokenizerBuilder } from '@patdx/kuromoji';
import NodeDictionaryLoader from '@patdx/kuromoji/node';
import { expect, test } from 'vitest';
import { loadIpadic } from '../../packages/lyrics/src/analyser/lattice/ipadic';
import { COSTS_IN_SONGS } from '../../packages/lyrics/src/analyser/rules/costs';

test("reads the same IPADIC records as kuromoji's own loader", async () => {
  const loader = new NodeDictionaryLoader({ dic_path: 'node_modules/@patdx/kuromoji/dict/' });
  const tokenizer = await new TokenizerBuilder({ loader }).build();
  const { trie, token_info_dictionary: records } = tokenizer.viterbi_builder;
  const ipadic = await loadIpadic();

  for (const spelling of ['上', 'し', 'ギター', '思い出す', '£', '￥', '思い出さざ', '𩸽']) {
    const offsets = records.target_map[trie.lookup(spelling)] ?? [];
    const expectedCosts = offsets.map(offset => records.dictionary.getShort(offset + 4));
    expect(ipadic.spelled(spelling).map(({ cost }) => cost)).toEqual(expectedCosts);
  }
});

test('every cost pattern can be factored by its first character', () => {
  for (const [{ source }] of COSTS_IN_SONGS) {
    expect(source.replace(/\([^()]*\)/g, '')).toMatch(/^[ ^][^|]*$/);
  }
});
