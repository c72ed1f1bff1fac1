import { Refusal } from '@hansojeol/study';
import { program } from 'commander';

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

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
