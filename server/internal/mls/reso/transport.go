package reso

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"sync"
	"time"

	"github.com/hashicorp/go-retryablehttp"
	"golang.org/x/oauth2"
	"golang.org/x/oauth2/clientcredentials"
	"golang.org/x/time/rate"

	"github.com/keyhour/keyhour/server/internal/config"
)

const (
	requestTimeout   = 2 * time.Minute
	maxRetryCount    = 4
	minRetryDelay    = time.Second
	maxRetryDelay    = time.Minute
	maxRedirectCount = 5
	maxResponseBytes = 256 << 20
)

// transport sends authenticated requests within the vendor's rate limit, and retries failed ones.
type transport struct {
	httpClient *http.Client
	pageSize   int
	// credentials is nil when the feed has a fixed token.
	credentials *clientcredentials.Config

	tokenMutex sync.Mutex
	token      *oauth2.Token
}

func newTransport(settings config.Config, preset vendor) *transport {
	result := &transport{httpClient: newHTTPClient(preset.requestInterval), pageSize: preset.pageSize}
	if settings.MLSClientID == "" {
		result.token = &oauth2.Token{AccessToken: settings.MLSToken}
		return result
	}
	result.credentials = &clientcredentials.Config{
		ClientID:     settings.MLSClientID,
		ClientSecret: settings.MLSClientSecret,
		TokenURL:     settings.MLSTokenURL,
		Scopes:       preset.scopes,
	}
	return result
}

func newHTTPClient(requestInterval time.Duration) *http.Client {
	retryClient := retryablehttp.NewClient()
	retryClient.Logger = nil // It would log URLs, which can contain tokens.
	retryClient.ErrorHandler = retryablehttp.PassthroughErrorHandler
	retryClient.RetryMax, retryClient.RetryWaitMin, retryClient.RetryWaitMax = maxRetryCount, minRetryDelay, maxRetryDelay
	retryClient.CheckRetry = checkRetry
	retryClient.HTTPClient = &http.Client{
		Timeout:   requestTimeout,
		Transport: limitedTransport{rate.NewLimiter(rate.Every(requestInterval), 1), retryClient.HTTPClient.Transport},
		// The outer client follows redirects.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	httpClient := retryClient.StandardClient()
	httpClient.CheckRedirect = checkRedirect
	return httpClient
}

// checkRetry gives up at once when Retry-After asks for more than maxRetryDelay.
func checkRetry(ctx context.Context, response *http.Response, err error) (bool, error) {
	if retryablehttp.DefaultBackoff(minRetryDelay, maxRetryDelay, 0, response) > maxRetryDelay {
		return false, nil
	}
	return retryablehttp.DefaultRetryPolicy(ctx, response, err)
}

func checkRedirect(request *http.Request, previousRequests []*http.Request) error {
	if len(previousRequests) > maxRedirectCount || getOrigin(request.URL) != getOrigin(previousRequests[0].URL) {
		return http.ErrUseLastResponse
	}
	return nil
}

type limitedTransport struct {
	limiter *rate.Limiter
	next    http.RoundTripper
}

func (t limitedTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	if err := t.limiter.Wait(request.Context()); err != nil {
		return nil, err
	}
	return t.next.RoundTrip(request)
}

func (t *transport) fetchPage(ctx context.Context, pageURL *url.URL) ([]byte, http.Header, error) {
	response, err := t.sendRequest(ctx, pageURL)
	if err == nil && response.StatusCode == http.StatusUnauthorized && t.credentials != nil {
		response.Body.Close()
		t.discardToken()
		response, err = t.sendRequest(ctx, pageURL)
	}
	if err != nil {
		return nil, nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, nil, fmt.Errorf("the feed at MLS_URL answered %s", response.Status)
	}
	content, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
	if err != nil {
		return nil, nil, fmt.Errorf("read response body: %w", err)
	}
	return content, response.Header, nil
}

// sendRequest leaves Accept-Encoding to net/http, which then requests and decodes gzip.
func (t *transport) sendRequest(ctx context.Context, pageURL *url.URL) (*http.Response, error) {
	token, err := t.getToken(ctx)
	if err != nil {
		return nil, fmt.Errorf("get access token from MLS_TOKEN_URL: %w", removeURL(err))
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, pageURL.String(), nil)
	if err != nil {
		return nil, fmt.Errorf("create request: %w", removeURL(err))
	}
	token.SetAuthHeader(request)
	request.Header.Set("Accept", "application/json")
	request.Header.Set("User-Agent", "Keyhour")
	request.Header.Set("Prefer", "odata.maxpagesize="+strconv.Itoa(t.pageSize))
	response, err := t.httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("request to MLS_URL: %w", removeURL(err))
	}
	return response, nil
}

func (t *transport) getToken(ctx context.Context) (*oauth2.Token, error) {
	t.tokenMutex.Lock()
	defer t.tokenMutex.Unlock()
	var err error
	if t.credentials != nil && !t.token.Valid() {
		t.token, err = t.credentials.Token(context.WithValue(ctx, oauth2.HTTPClient, t.httpClient))
	}
	return t.token, err
}

func (t *transport) discardToken() {
	t.tokenMutex.Lock()
	defer t.tokenMutex.Unlock()
	t.token = nil
}

// removeURL returns the cause of a *url.Error, because errors are logged and URLs can contain tokens.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return removeURL(urlError.Err)
	}
	return err
}
