package fault_test

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
	"github.com/keyhour/keyhour/server/test/testserver"
)

const (
	retryTimeout = 60 * time.Second
	retryDelay   = 10 * time.Millisecond
	// lostResponsePercent of the successful responses are discarded, because a fault seldom falls
	// between a commit and its response.
	lostResponsePercent = 10
)

var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: workerCount}}

type request struct {
	sessionToken string
	method       string
	path         string
	body         testserver.JSON
}

// response has the fields of a showing, message or error that the workload reads.
type response struct {
	ID   uuid.UUID         `json:"id"`
	Code openapi.ErrorCode `json:"code"`

	isRetry bool
}

// sendRequest retries on the other instance, with one Idempotency-Key, until it has a definite answer.
func (w *worker) sendRequest(ctx context.Context, request request) (response, error) {
	ctx, cancel := context.WithTimeout(ctx, retryTimeout)
	defer cancel()
	idempotencyKey, firstIndex := uuid.NewString(), w.random.IntN(instanceCount)
	losesResponse := w.random.IntN(100) < lostResponsePercent

	for attemptIndex := 0; ; attemptIndex++ {
		result, err := sendAttempt(ctx, w.cluster.getInstanceURL(firstIndex+attemptIndex), request, idempotencyKey)
		switch {
		case err != nil && ctx.Err() != nil:
			return result, fmt.Errorf("%s %s failed %d times: %w", request.method, request.path, attemptIndex+1, err)
		case err != nil:
			w.statistics["failed attempts"]++
			time.Sleep(retryDelay)
		case losesResponse && result.Code == "":
			w.statistics["lost responses"]++
			losesResponse = false
		default:
			result.isRetry = attemptIndex > 0
			return result, nil
		}
	}
}

func sendAttempt(ctx context.Context, instanceURL string, request request, idempotencyKey string) (result response, err error) {
	requestBody, err := json.Marshal(request.body)
	if err != nil {
		return result, err
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.method, instanceURL+request.path, bytes.NewReader(requestBody))
	if err != nil {
		return result, err
	}
	httpRequest.Header = http.Header{
		"Authorization": {"Bearer " + request.sessionToken}, "Content-Type": {"application/json"}, "Idempotency-Key": {idempotencyKey},
	}
	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		return result, err
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return result, err
	}
	if httpResponse.StatusCode >= http.StatusInternalServerError {
		return result, fmt.Errorf("status %d: %s", httpResponse.StatusCode, responseBody)
	}
	err = json.Unmarshal(responseBody, &result)
	return result, err
}
