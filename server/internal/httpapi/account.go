package httpapi

import (
	"context"

	"github.com/keyhour/keyhour/server/internal/account"
	"github.com/keyhour/keyhour/server/internal/httpapi/openapi"
)

func (h *Handlers) Login(ctx context.Context, request openapi.LoginRequestObject) (openapi.LoginResponseObject, error) {
	session, err := h.Accounts.SignInWithPassword(ctx, request.Body.Email, request.Body.Password, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.Login200JSONResponse(convertSession(session)), nil
}

func (h *Handlers) RequestCode(ctx context.Context, request openapi.RequestCodeRequestObject) (openapi.RequestCodeResponseObject, error) {
	return openapi.RequestCode204Response{}, h.Accounts.RequestCode(ctx, request.Body.Email, getClientIP(ctx))
}

func (h *Handlers) VerifyCode(ctx context.Context, request openapi.VerifyCodeRequestObject) (openapi.VerifyCodeResponseObject, error) {
	session, err := h.Accounts.SignInWithCode(ctx, request.Body.Email, request.Body.Code, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.VerifyCode200JSONResponse(convertSession(session)), nil
}

func (h *Handlers) Logout(ctx context.Context, _ openapi.LogoutRequestObject) (openapi.LogoutResponseObject, error) {
	return openapi.Logout204Response{}, h.Accounts.SignOut(ctx, getActor(ctx))
}

func (h *Handlers) GetProfile(ctx context.Context, _ openapi.GetProfileRequestObject) (openapi.GetProfileResponseObject, error) {
	profile, err := h.Accounts.GetProfile(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetProfile200JSONResponse(convertProfile(profile)), nil
}

func (h *Handlers) UpdateProfile(ctx context.Context, request openapi.UpdateProfileRequestObject) (openapi.UpdateProfileResponseObject, error) {
	profile, err := h.Accounts.UpdateProfile(ctx, getActor(ctx), account.ProfileInput{
		Name:        request.Body.Name,
		OfficeName:  request.Body.OfficeName,
		Phone:       request.Body.Phone,
		LicenseNo:   request.Body.LicenseNo,
		NotifyPush:  request.Body.NotifyPush,
		NotifyEmail: request.Body.NotifyEmail,
		NotifySMS:   request.Body.NotifySMS,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateProfile200JSONResponse(convertProfile(profile)), nil
}

func (h *Handlers) SetPassword(ctx context.Context, request openapi.SetPasswordRequestObject) (openapi.SetPasswordResponseObject, error) {
	err := h.Accounts.SetPassword(ctx, getActor(ctx), request.Body.Password, request.Body.CurrentPassword)
	return openapi.SetPassword204Response{}, err
}

func (h *Handlers) SearchAgents(ctx context.Context, request openapi.SearchAgentsRequestObject) (openapi.SearchAgentsResponseObject, error) {
	agents, err := h.Accounts.SearchAgents(ctx, getActor(ctx), request.Params.Query)
	if err != nil {
		return nil, err
	}
	return openapi.SearchAgents200JSONResponse{Items: convertSlice(agents, convertAgent)}, nil
}

func convertSession(session account.Session) openapi.Session {
	return openapi.Session{Token: session.Token, User: convertProfile(session.Profile)}
}

func convertProfile(profile account.Profile) openapi.User {
	return openapi.User{
		ID:                      profile.ID,
		Role:                    openapi.Role(profile.Role),
		Name:                    profile.Name,
		Email:                   profile.Email,
		Phone:                   profile.Phone,
		OfficeName:              profile.OfficeName,
		LicenseNo:               profile.LicenseNo,
		MLSAgentID:              profile.MLSAgentID,
		CanEditLicenseNo:        profile.CanEditLicenseNo,
		HasPassword:             profile.HasPassword,
		RequiresCurrentPassword: profile.RequiresCurrentPassword,
		HasPortal:               profile.HasPortal,
		NotifyPush:              profile.NotifyPush,
		NotifyEmail:             profile.NotifyEmail,
		NotifySMS:               profile.NotifySMS,
		SupportPhone:            profile.SupportPhone,
	}
}
