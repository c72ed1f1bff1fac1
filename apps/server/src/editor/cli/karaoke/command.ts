import { CHAINS } from '@hansojeol/study';
import { Command, Option } from 'commander';
import type { ListOptions } from '../../../karaoke/readReleaseList';

export interface KaraokeOptions extends ListOptions {
  all?: boolean;
}

export const karaokeCommand = new Command('karaoke').description('노래방 신곡 목록을 다뤄요.');

const listCommand = (name: string, description: string) =>
  karaokeCommand
    .command(name)
    .description(description)
    .argument('<file>', 'CSV, TSV, xlsx 또는 JSON 목록')
    .addOption(new Option('--chain <chain>', '노래방').choices(CHAINS).makeOptionMandatory())
    .option('--date <date>', '며칠인지 적히지 않은 행에 쓸 기준 날짜 (2026-11-18)')
    .option('--all', '모든 행을 일본 곡으로 봐요.');

listCommand('check', '목록을 읽어 한 행에 하나씩 JSON으로 출력해요. 저장하지는 않아요.').action(
  async (file: string, options: KaraokeOptions) => {
    const { checkList } = await import('./checkList');
    await checkList(file, options);
  },
);

listCommand('import', '목록의 일본 곡을 가져와요. 다시 가져와도 달라지지 않아요.').action(
  async (file: string, options: KaraokeOptions) => {
    const { importList } = await import('./importList');
    await importList(file, options);
  },
);
