version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocritic
    - misspell
    - modernize
    - nilerr
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        production:
          files: ["**/server/cmd/**", "**/server/internal/**", "!$test"]
          deny:
            - { pkg: github.com/keyhour/keyhour/server/dev, desc: production code never imports dev/ }
            - { pkg: github.com/keyhour/keyhour/server/test, desc: production code never imports test/ }
        transport:
          files: ["**/server/internal/**", "!**/internal/httpapi/**"]
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: Gin stays in httpapi }
            - { pkg: github.com/keyhour/keyhour/server/internal/httpapi/openapi, desc: OpenAPI types stay in httpapi }
        reso:
          files: ["**/server/internal/**", "!**/internal/{app,mls}/**"]
          deny:
            - { pkg: github.com/keyhour/keyhour/server/internal/mls/reso, desc: RESO types stay in mls }
        # One rule per layer, from the top. It denies the layer's packages to that layer and those below it.
        app:
          files:
            - "**/server/internal/**"
            - "!$test"
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/app$
        http:
          files:
            - "**/server/internal/**"
            - "!**/internal/app/**"
            - "!$test"
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/httpapi$
        features:
          files:
            - "**/server/internal/**"
            - "!**/internal/app/**"
            - "!**/internal/httpapi/**"
            - "!$test"
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/tour$
            - pkg: github.com/keyhour/keyhour/server/internal/mls$
            - pkg: github.com/keyhour/keyhour/server/internal/portal$
            - pkg: github.com/keyhour/keyhour/server/internal/feedback$
            - pkg: github.com/keyhour/keyhour/server/internal/client$
            - pkg: github.com/keyhour/keyhour/server/internal/inbox$
            - pkg: github.com/keyhour/keyhour/server/internal/operator$
            - pkg: github.com/keyhour/keyhour/server/internal/calendar$
        showing:
          files:
            - "**/server/internal/**"
            - "!**/internal/app/**"
            - "!**/internal/httpapi/**"
            - "!**/internal/{tour,mls,portal,feedback,client,inbox,operator,calendar}/**"
            - "!$test"
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/showing$
        records:
          files:
            - "**/server/internal/**"
            - "!**/internal/app/**"
            - "!**/internal/httpapi/**"
            - "!**/internal/{tour,mls,portal,feedback,client,inbox,operator,calendar}/**"
            - "!**/internal/showing/**"
            - "!$test"
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/listing$
            - pkg: github.com/keyhour/keyhour/server/internal/account$
        infrastructure:
          files:
            - "**/server/internal/**"
            - "!**/internal/app/**"
            - "!**/internal/httpapi/**"
            - "!**/internal/{tour,mls,portal,feedback,client,inbox,operator,calendar}/**"
            - "!**/internal/showing/**"
            - "!**/internal/{listing,account}/**"
            - "!$test"
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/notification$
            - pkg: github.com/keyhour/keyhour/server/internal/audit$
            - pkg: github.com/keyhour/keyhour/server/internal/realtime$
            - pkg: github.com/keyhour/keyhour/server/internal/geocode$
            - pkg: github.com/keyhour/keyhour/server/internal/idempotency$
        event:
          files:
            - "**/internal/event/**"
            - "**/internal/store/**"
            - "**/internal/{availability,routing,identity,pagination,config}/**"
            - "**/internal/{apperror,address,contactinfo,optional,plaintext,secret,timezone}/**"
            - "!$test"
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/event$
        store:
          files:
            - "**/internal/store/**"
            - "**/internal/{availability,routing,identity,pagination,config}/**"
            - "**/internal/{apperror,address,contactinfo,optional,plaintext,secret,timezone}/**"
            - "!$test"
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/store$
        pure:
          files:
            - "**/internal/{availability,routing,identity,pagination,config}/**"
            - "**/internal/{apperror,address,contactinfo,optional,plaintext,secret,timezone}/**"
            - "!$test"
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/availability$
            - pkg: github.com/keyhour/keyhour/server/internal/routing$
            - pkg: github.com/keyhour/keyhour/server/internal/identity$
            - pkg: github.com/keyhour/keyhour/server/internal/pagination$
            - pkg: github.com/keyhour/keyhour/server/internal/config$
        base:
          files:
            - "**/internal/{apperror,address,contactinfo,optional,plaintext,secret,timezone}/**"
            - "!$test"
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/apperror$
            - pkg: github.com/keyhour/keyhour/server/internal/address$
            - pkg: github.com/keyhour/keyhour/server/internal/contactinfo$
            - pkg: github.com/keyhour/keyhour/server/internal/plaintext$
            - pkg: github.com/keyhour/keyhour/server/internal/secret$
            - pkg: github.com/keyhour/keyhour/server/internal/timezone$

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [github.com/keyhour/keyhour/server]
