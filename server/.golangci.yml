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
      # Each layer imports only the layers listed after it.
      rules:
        production:
          files: ["**/server/cmd/**", "**/server/internal/**", "!$test"]
          deny:
            - { pkg: github.com/keyhour/keyhour/server/dev, desc: production code never imports dev/ }
            - { pkg: github.com/keyhour/keyhour/server/test, desc: production code never imports test/ }
        gin:
          files: ["**/server/internal/**", "!**/internal/httpapi/**"]
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: Gin stays in httpapi }
        http:
          files: ["**/internal/httpapi/**", "!$test"]
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/app$
        features:
          files: ["**/internal/{tour,mls,portal,feedback,client,inbox,operator,calendar}/**", "!$test"]
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/app$
            - pkg: github.com/keyhour/keyhour/server/internal/httpapi$
            - pkg: github.com/keyhour/keyhour/server/internal/tour$
            - pkg: github.com/keyhour/keyhour/server/internal/mls$
            - pkg: github.com/keyhour/keyhour/server/internal/portal$
            - pkg: github.com/keyhour/keyhour/server/internal/feedback$
            - pkg: github.com/keyhour/keyhour/server/internal/client$
            - pkg: github.com/keyhour/keyhour/server/internal/inbox$
            - pkg: github.com/keyhour/keyhour/server/internal/operator$
            - pkg: github.com/keyhour/keyhour/server/internal/calendar$
        showing:
          files: ["**/internal/showing/**", "!$test"]
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/app$
            - pkg: github.com/keyhour/keyhour/server/internal/httpapi$
            - pkg: github.com/keyhour/keyhour/server/internal/tour$
            - pkg: github.com/keyhour/keyhour/server/internal/mls$
            - pkg: github.com/keyhour/keyhour/server/internal/portal$
            - pkg: github.com/keyhour/keyhour/server/internal/feedback$
            - pkg: github.com/keyhour/keyhour/server/internal/client$
            - pkg: github.com/keyhour/keyhour/server/internal/inbox$
            - pkg: github.com/keyhour/keyhour/server/internal/operator$
            - pkg: github.com/keyhour/keyhour/server/internal/calendar$
        records:
          files: ["**/internal/{listing,account}/**", "!$test"]
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/app$
            - pkg: github.com/keyhour/keyhour/server/internal/httpapi$
            - pkg: github.com/keyhour/keyhour/server/internal/tour$
            - pkg: github.com/keyhour/keyhour/server/internal/mls$
            - pkg: github.com/keyhour/keyhour/server/internal/portal$
            - pkg: github.com/keyhour/keyhour/server/internal/feedback$
            - pkg: github.com/keyhour/keyhour/server/internal/client$
            - pkg: github.com/keyhour/keyhour/server/internal/inbox$
            - pkg: github.com/keyhour/keyhour/server/internal/operator$
            - pkg: github.com/keyhour/keyhour/server/internal/calendar$
            - pkg: github.com/keyhour/keyhour/server/internal/showing$
            - pkg: github.com/keyhour/keyhour/server/internal/listing$
            - pkg: github.com/keyhour/keyhour/server/internal/account$
        infrastructure:
          files: ["**/internal/{notification,audit,realtime,geocode,idempotency}/**", "!$test"]
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal/app$
            - pkg: github.com/keyhour/keyhour/server/internal/httpapi$
            - pkg: github.com/keyhour/keyhour/server/internal/tour$
            - pkg: github.com/keyhour/keyhour/server/internal/mls$
            - pkg: github.com/keyhour/keyhour/server/internal/portal$
            - pkg: github.com/keyhour/keyhour/server/internal/feedback$
            - pkg: github.com/keyhour/keyhour/server/internal/client$
            - pkg: github.com/keyhour/keyhour/server/internal/inbox$
            - pkg: github.com/keyhour/keyhour/server/internal/operator$
            - pkg: github.com/keyhour/keyhour/server/internal/calendar$
            - pkg: github.com/keyhour/keyhour/server/internal/showing$
            - pkg: github.com/keyhour/keyhour/server/internal/listing$
            - pkg: github.com/keyhour/keyhour/server/internal/account$
            - pkg: github.com/keyhour/keyhour/server/internal/notification$
            - pkg: github.com/keyhour/keyhour/server/internal/audit$
            - pkg: github.com/keyhour/keyhour/server/internal/realtime$
            - pkg: github.com/keyhour/keyhour/server/internal/geocode$
            - pkg: github.com/keyhour/keyhour/server/internal/idempotency$
        event:
          files: ["**/internal/event/**", "!$test"]
          list-mode: lax
          allow:
            - github.com/keyhour/keyhour/server/internal/store
            - github.com/keyhour/keyhour/server/internal/availability
            - github.com/keyhour/keyhour/server/internal/routing
            - github.com/keyhour/keyhour/server/internal/identity
            - github.com/keyhour/keyhour/server/internal/pagination
            - github.com/keyhour/keyhour/server/internal/config
            - github.com/keyhour/keyhour/server/internal/apperror
            - github.com/keyhour/keyhour/server/internal/address
            - github.com/keyhour/keyhour/server/internal/contactinfo
            - github.com/keyhour/keyhour/server/internal/plaintext
            - github.com/keyhour/keyhour/server/internal/secret
            - github.com/keyhour/keyhour/server/internal/timezone
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal
        store:
          files: ["**/internal/store/**", "!$test"]
          list-mode: lax
          allow:
            - github.com/keyhour/keyhour/server/internal/availability
            - github.com/keyhour/keyhour/server/internal/routing
            - github.com/keyhour/keyhour/server/internal/identity
            - github.com/keyhour/keyhour/server/internal/pagination
            - github.com/keyhour/keyhour/server/internal/config
            - github.com/keyhour/keyhour/server/internal/apperror
            - github.com/keyhour/keyhour/server/internal/address
            - github.com/keyhour/keyhour/server/internal/contactinfo
            - github.com/keyhour/keyhour/server/internal/plaintext
            - github.com/keyhour/keyhour/server/internal/secret
            - github.com/keyhour/keyhour/server/internal/timezone
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal
        pure:
          files: ["**/internal/{availability,routing,identity,pagination,config}/**", "!$test"]
          list-mode: lax
          allow:
            - github.com/keyhour/keyhour/server/internal/apperror
            - github.com/keyhour/keyhour/server/internal/address
            - github.com/keyhour/keyhour/server/internal/contactinfo
            - github.com/keyhour/keyhour/server/internal/plaintext
            - github.com/keyhour/keyhour/server/internal/secret
            - github.com/keyhour/keyhour/server/internal/timezone
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal
        base:
          files: ["**/internal/{apperror,address,contactinfo,plaintext,secret,timezone}/**", "!$test"]
          deny:
            - pkg: github.com/keyhour/keyhour/server/internal

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [github.com/keyhour/keyhour/server]
