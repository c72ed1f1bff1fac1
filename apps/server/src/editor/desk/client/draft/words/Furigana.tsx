import type { Token } from '@hansojeol/study';

export const Furigana = ({ token }: { token: Token }) =>
  token.furigana.map(({ ruby, rt }, index) =>
    rt ? (
      <ruby key={index}>
        {ruby}
        <rt>{rt}</rt>
      </ruby>
    ) : (
      ruby
    ),
  );
