package testsmtp

import (
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"strings"
)

// Message is a decoded multipart email. Its parts have "\n" line ends.
type Message struct {
	// Recipients are the addresses of the envelope.
	Recipients []string
	Header     mail.Header
	Subject    string
	Text       string
	HTML       string
}

func parseMessage(reader io.Reader) (Message, error) {
	raw, err := mail.ReadMessage(reader)
	if err != nil {
		return Message{}, err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(raw.Header.Get("Subject"))
	if err != nil {
		return Message{}, err
	}
	_, parameters, err := mime.ParseMediaType(raw.Header.Get("Content-Type"))
	if err != nil {
		return Message{}, err
	}
	partsByType, err := readParts(multipart.NewReader(raw.Body, parameters["boundary"]))
	return Message{Header: raw.Header, Subject: subject, Text: partsByType["text/plain"], HTML: partsByType["text/html"]}, err
}

func readParts(reader *multipart.Reader) (map[string]string, error) {
	partsByType := map[string]string{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return partsByType, nil
		}
		if err != nil {
			return nil, err
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return nil, err
		}
		mediaType, _, _ := strings.Cut(part.Header.Get("Content-Type"), ";")
		partsByType[mediaType] = strings.ReplaceAll(string(content), "\r\n", "\n")
	}
}
