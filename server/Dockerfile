FROM golang:1.26.8 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags="-s -w" -o /keyhour ./cmd/keyhour

# The base image adds only CA certificates and a user. Migrations and time zones are in the binary.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /keyhour /keyhour
# Numeric, so that Kubernetes can verify runAsNonRoot.
USER 65532:65532
EXPOSE 8080
ENTRYPOINT ["/keyhour"]
CMD ["serve"]
