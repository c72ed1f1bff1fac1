/** What each shortcut does, and its keys. */
export const KeyGuide = ({ keys }: { keys: Record<string, string[]> }) => (
  <dl className="key-guide">
    {Object.entries(keys).map(([action, chord]) => (
      <div key={action}>
        <dt>{action}</dt>
        <dd>
          {chord.map(key => (
            <kbd key={key}>{key}</kbd>
          ))}
        </dd>
      </div>
    ))}
  </dl>
);
