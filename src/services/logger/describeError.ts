const MAX_DESCRIPTION_LENGTH = 400;

/** Where a message can embed user content: JSON, quoted values, paths and URIs, and device addresses. */
const SENSITIVE_TEXT =
  /\{.*\}|["“„«].*["”“»]|\S*\/\S*\/.*|\b[0-9a-f]{2,8}([:-][0-9a-f]{2,12}){4,}/gi;

function describeErrorChain(error: unknown): string {
  if (typeof error !== "object" || error === null) return typeof error;
  // Not `instanceof Error`: RTK Query serializes errors to plain objects.
  const { name = "Error", message = "", cause } = error as Partial<Error>;
  const description = `${name}: ${message.replace(SENSITIVE_TEXT, "[redacted]")}`;
  return cause
    ? `${description}; caused by ${describeErrorChain(cause)}`
    : description;
}

/** Returns one bounded line that names `error` and its causes, without user content. */
export function describeError(error: unknown): string {
  return describeErrorChain(error)
    .replace(/\s+/g, " ")
    .slice(0, MAX_DESCRIPTION_LENGTH);
}
