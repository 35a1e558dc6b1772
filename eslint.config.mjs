import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "e2e/**"];

const NO_DEV = {
  regex: "(^|/)dev/",
  message: "Stand-ins are handed in by the dev entry, never imported.",
};
const NO_RUNTIME = {
  regex: "^(react|expo)($|[-/])|^@(react-native|react-navigation|expo)",
  message:
    "This layer runs without React or a phone. Take what it needs as an argument.",
};
const NO_ALERT = {
  regex: "^react-native$",
  importNames: ["Alert"],
  message: "Use useConfirm or Dialog.",
};

function noLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join("|")})($|/)`,
    allowTypeImports: true,
    message:
      "Imports run from screens to the store, then the database, then the training rules.",
  };
}

const SCREEN_LAYERS = ["navigation", "components", "hooks"];

function restrictImports(files, ...patterns) {
  const paths = [
    ...["lucide-react-native", "victory-native"].map((name) => ({
      name,
      allowTypeImports: true,
      message:
        "Import the one module that you need: the index bundles them all.",
    })),
  ];
  return {
    files,
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { paths, patterns: [NO_DEV, ...patterns] },
      ],
    },
  };
}

const MISSING_IN_HERMES = [
  ...[
    "RelativeTimeFormat",
    "ListFormat",
    "DisplayNames",
    "DurationFormat",
    "Locale",
    "Segmenter",
  ].map((property) => ({ object: "Intl", property })),
  ...[
    "toSorted",
    "formatToParts",
    "formatRange",
    "isSubsetOf",
    "symmetricDifference",
  ].map((property) => ({ property })),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "crypto" },
].map((api) => ({
  ...api,
  message: "Hermes lacks this on at least one platform.",
}));

const ITERATOR_HELPER = {
  selector:
    "MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
  message: "Hermes lacks iterator helpers. Spread into an array first.",
};
const COLOR_LITERAL = {
  selector: "Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]",
  message: "Colours live in src/theme.",
};

const BARE_TEXT = {
  selector:
    "JSXElement:not([openingElement.name.name=/Text$/]) > JSXExpressionContainer > Literal",
  message:
    "A string must be inside <Text>. Only the browser accepts it elsewhere.",
};

const LIVE_REGION = {
  selector: "JSXAttribute[name.name='aria-live']",
  message: "iOS has no live regions. Use useAnnouncement.",
};
const TAP_CAPTURING_SCROLL_VIEW = {
  selector:
    "JSXOpeningElement[name.name=/^(ScrollView|FlatList|SectionList)$/]:not(:has(> JSXAttribute[name.name='keyboardShouldPersistTaps']))",
  message:
    "Set keyboardShouldPersistTaps. By default, a tap on any descendant, even in a sheet, only closes the keyboard.",
};
const UNGUARDED_CONTROL = {
  selector: [
    "ImportDeclaration[source.value=/^(react-native|@react-navigation|@gorhom)/] > ImportSpecifier[importKind!='type'][imported.name=/(Pressable|Button|^Link|Switch|TextInput)$|^Touchable/]",
    "JSXOpeningElement[name.name=/Text$/] > JSXAttribute[name.name='onPress']",
    "JSXAttribute[name.name=/^on(TouchEnd|ResponderRelease)$/]",
  ].join(", "),
  message:
    "Use Touchable, SwitchRow or Input, which guard against a second tap.",
};

const SOURCE_SYNTAX = [
  ITERATOR_HELPER,
  COLOR_LITERAL,
  BARE_TEXT,
  LIVE_REGION,
  TAP_CAPTURING_SCROLL_VIEW,
];
const DROPPED_ERROR = {
  selector:
    "CatchClause[param=null]:not(:has(ThrowStatement)), CallExpression[callee.property.name='catch'] > :function[params.length=0]",
  message: "Pass the error to logger.logError, or rethrow it.",
};

const REAL_DATE = {
  selector: [
    "MemberExpression[object.name='Date'][property.name='now']",
    "NewExpression[callee.name='Date'][arguments.length=0]",
    "CallExpression[callee.property.name='install'][arguments.length=0]",
  ].join(", "),
  message:
    "The page's date is not the real one. Use TEST_START, getPageTime or freezeDate from e2e/support/clock.",
};

const DEV_FLAG = {
  name: "__DEV__",
  message: "Inject development behaviour from dev/index.tsx.",
};
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"].map(
  (name) => ({
    name,
    message: "Video is the app's only network access.",
  }),
);

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.cache",
    "android",
    "ios",
    "test-results",
    "playwright-report",
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: { noInlineConfig: true },
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "no-restricted-globals": ["error", DEV_FLAG],
      "no-restricted-properties": [
        "error",
        ...["mock", "doMock"].map((property) => ({
          object: "jest",
          property,
          message: "Hand in a double instead.",
        })),
      ],
      "@typescript-eslint/consistent-type-imports": "error",
      // React Navigation is typed by extending an interface in a global namespace.
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.js"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["dev/testing/entry/*.js"],
    languageOptions: { globals: globals.jest },
  },
  {
    // The release entry imports native modules, which cannot be handed in.
    files: ["dev/testing/entry/mockNativeModules.js"],
    rules: { "no-restricted-properties": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["{src,dev}/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", DEV_FLAG, ...NETWORK_GLOBALS],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-syntax": [
        "error",
        ...SOURCE_SYNTAX,
        DROPPED_ERROR,
        UNGUARDED_CONTROL,
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    // These wrap the platform's controls.
    files: [
      "src/components/{Input,Touchable}.tsx",
      "src/components/overlays/ModalFrame.tsx",
      "src/services/systemUi/systemUi.tsx",
    ],
    rules: {
      "no-restricted-syntax": ["error", ...SOURCE_SYNTAX, DROPPED_ERROR],
    },
  },
  {
    // These drop only secondary errors: of a cleanup, or of the log itself.
    files: [
      "src/db/database.ts",
      "src/services/dumbbell/scope.ts",
      "src/services/logger/logger.ts",
      "src/utils/queue.ts",
    ],
    rules: { "no-restricted-syntax": ["error", ...SOURCE_SYNTAX] },
  },
  {
    files: ["e2e/**"],
    ignores: ["e2e/support/clock.ts"],
    rules: { "no-restricted-syntax": ["error", REAL_DATE] },
  },
  {
    files: ["src/theme/**"],
    rules: { "no-restricted-syntax": ["error", ITERATOR_HELPER] },
  },
  restrictImports(["index.ts", "src/**"]),
  restrictImports([`src/{${SCREEN_LAYERS}}/**`], NO_ALERT, noLayers("db")),
  restrictImports(
    ["src/hooks/**"],
    NO_ALERT,
    noLayers("navigation", "components", "db"),
  ),
  restrictImports(
    ["src/services/**"],
    noLayers(...SCREEN_LAYERS, "store", "db"),
  ),
  restrictImports(
    ["src/store/**"],
    { ...NO_RUNTIME, regex: "^(react-native|expo)($|[-/])" },
    noLayers("navigation", "components"),
  ),
  restrictImports(
    ["src/{db,transfer}/**"],
    NO_RUNTIME,
    noLayers(...SCREEN_LAYERS, "store", "services"),
  ),
  restrictImports(
    ["src/training/**"],
    NO_RUNTIME,
    noLayers(...SCREEN_LAYERS, "store", "services", "db", "i18n"),
  ),
);
