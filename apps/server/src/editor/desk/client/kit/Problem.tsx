export const Problem = ({ error }: { error?: { message: string } | null }) =>
  error && (
    <p className="problem" role="alert">
      {error.message}
    </p>
  );
