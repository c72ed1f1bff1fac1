import { GENRES } from '@hansojeol/study';
import { Option, program } from 'commander';
import { runCommand } from '../../command';
import type { SongName } from '../songs';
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
  .option('--track-id <id>', '외부 음원 서비스의 트랙 ID')
  .option('--rights <note>', '권리 메모')
  .option('--corrections <file>', '교정을 담은 JSON 파일')
  .option('--no-lexicon', '뜻이 없던 단어에 준 답을 우리 사전에 넣지 않아요.')
  .action(async (file: string, options: PublishOptions) => {
    const { publish } = await import('./publish');
    await publish(file, options);
  });

program
  .command('take-down')
  .description('노래의 가사를 내려요. 학습자의 단어, 복습 일정, 카드는 남아요.')
  .requiredOption('--title <title>', '제목')
  .requiredOption('--artist <name>', '아티스트')
  .action(async (name: SongName) => (await import('./admin')).takeSongDown(name));

program
  .command('grant')
  .description('편집실에 로그인할 권한을 줘요.')
  .argument('<email>', '편집자의 이메일 주소')
  .action(async (email: string) => (await import('./admin')).grant(email));

program
  .command('revoke')
  .description('편집자 권한을 거두고 바로 로그아웃시켜요.')
  .argument('<email>', '편집자의 이메일 주소')
  .action(async (email: string) => (await import('./admin')).revoke(email));

const dictionary = program.command('dictionary').description('뜻을 제안해 줄 사전을 다뤄요.');

dictionary
  .command('import')
  .description('Yomitan 사전을 가져와요. 이름이 같은 사전이 있으면 바꿔요.')
  .argument('<file>', '사전 zip 파일')
  .action(async (file: string) => (await import('./dictionary')).importFile(file));

dictionary
  .command('list')
  .description('가져온 사전을 한 줄에 하나씩 JSON으로 출력해요.')
  .action(async () => (await import('./dictionary')).list());

dictionary
  .command('remove')
  .description('가져온 사전을 지워요.')
  .argument('<title>', '사전 이름')
  .action(async (title: string) => (await import('./dictionary')).remove(title));

program.addCommand(karaokeCommand);

await runCommand(() => program.parseAsync());
