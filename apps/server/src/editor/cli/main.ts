import { GENRES } from '@hansojeol/study';
import { Option, program } from 'commander';
import { runCommand } from '../../command';
import { karaokeCommand } from './karaoke/command';
import type { PublishOptions } from './publish';

// Each command imports its own code, so that none pays for loading the others.
program.name('editor').description('한소절 편집 도구');

program
  .command('analyze')
  .description('가사 파일을 분석해 한 줄에 하나씩 JSON으로 출력해요.')
  .argument('<file>', '가사 파일')
  .option('--raw', '파일의 각 줄을 그대로 분석해요.')
  .action(async (file: string, options: { raw?: boolean }) => {
    const { analyze } = await import('./analyze');
    await analyze(file, options);
  });

program
  .command('publish')
  .description('가사 파일을 분석해 공개해요. 제목과 아티스트가 같으면 새 버전이 돼요.')
  .argument('<file>', '가사 파일')
  .requiredOption('--title <title>', '제목')
  .requiredOption('--artist <name>', '아티스트')
  .option('--alias <title...>', '검색에 쓸 다른 제목')
  .option('--artist-alias <name...>', '검색에 쓸 아티스트의 다른 이름')
  .addOption(new Option('--genre <genre>', '장르').choices(GENRES))
  .option('--video <link>', '아동용이 아닌 YouTube 영상의 주소')
  .option('--artwork <file>', '앨범 이미지')
  .option('--corrections <file>', '이 노래에만 적용할 교정을 담은 JSON 파일')
  .action(async (file: string, options: PublishOptions) => {
    const { publish } = await import('./publish');
    await publish(file, options);
  });

program.addCommand(karaokeCommand);

await runCommand(() => program.parseAsync());
