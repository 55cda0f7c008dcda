// Package reliability tests the whole server against crashes, a full disk, retries and malformed requests.
package reliability
