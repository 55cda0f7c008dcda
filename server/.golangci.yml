version: '2'

linters:
  default: standard
  enable: [depguard, errorlint, exhaustive, nilnil, sqlclosecheck]
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - {pkg: korak/server/dev, desc: production code must not import dev/}
            - {pkg: korak/server/test, desc: production code must not import test/}
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [goimports]
  settings:
    goimports:
      local-prefixes: [korak/server]
