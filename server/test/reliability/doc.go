// Package reliability tests the whole server against crashes, a full disk and malformed requests.
package reliability
