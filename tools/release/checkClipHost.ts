import { findHostErrors } from "./clipHost";
import { measureClips, MEDIA_DIRECTORY } from "./clipManifest";

async function checkClipHost(baseUrl = ""): Promise<void> {
  if (!URL.canParse(baseUrl))
    throw new Error("Usage: npm run release:clips -- <base URL>");
  const paths = Object.keys(measureClips());
  const errors = await findHostErrors(baseUrl, MEDIA_DIRECTORY, paths);
  if (errors.length > 0) throw new Error(errors.join("\n"));
  console.log(`${baseUrl} serves all ${paths.length} clips.`);
}

checkClipHost(process.argv[2]).catch(({ message, cause }: Error) => {
  console.error(cause ? `${message}: ${cause}` : message);
  process.exitCode = 1;
});
