// Package fakes holds the stand-ins for external services that development and tests inject.
package fakes
