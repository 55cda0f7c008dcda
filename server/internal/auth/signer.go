// Package auth signs tokens and identifies the caller of a request.
package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/crypto/blake2b"

	"korak/server/internal/clock"
)

// MinKeyLength is the shortest accepted signing key, in bytes.
const MinKeyLength = 32

// Purpose is a token's audience. A token is valid only for the purpose that it was signed for.
type Purpose string

const (
	// PurposeSession marks a bearer token, whose subject is a session id.
	PurposeSession Purpose = "session"
	// PurposeUnsubscribe marks the token of an unsubscribe link, whose subject is a user id.
	PurposeUnsubscribe Purpose = "unsubscribe"
)

// Signer signs and verifies JWTs, and hashes sign-in codes, with the server's key.
type Signer struct {
	key   []byte
	clock clock.Clock
}

// NewSigner returns a Signer, or an error for a key shorter than MinKeyLength.
func NewSigner(key string, applicationClock clock.Clock) (*Signer, error) {
	if len(key) < MinKeyLength {
		return nil, fmt.Errorf("signing key has %d bytes; the minimum is %d", len(key), MinKeyLength)
	}
	return &Signer{key: []byte(key), clock: applicationClock}, nil
}

// SignToken returns a JWT that names subject.
func (s *Signer) SignToken(purpose Purpose, subject string, expiresAt time.Time) (string, error) {
	claims := jwt.RegisteredClaims{
		Audience:  jwt.ClaimStrings{string(purpose)},
		Subject:   subject,
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.key)
}

// VerifyToken returns the subject of an unexpired token that was signed for purpose.
func (s *Signer) VerifyToken(purpose Purpose, token string) (string, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.key, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(string(purpose)),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return "", err
	}
	return claims.Subject, nil
}

// HashCode returns a keyed hash, so a copy of the database alone cannot be searched for codes.
func (s *Signer) HashCode(email, code string) ([]byte, error) {
	// BLAKE2b accepts a key of at most 64 bytes, and the signing key may be longer.
	hashKey := blake2b.Sum256(s.key)
	hash, err := blake2b.New256(hashKey[:])
	if err != nil {
		return nil, fmt.Errorf("hash sign-in code: %w", err)
	}
	hash.Write([]byte(email + " " + code))
	return hash.Sum(nil), nil
}
