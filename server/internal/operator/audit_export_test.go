package operator

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEscapeFormulaPrefixesEveryFormulaStart(t *testing.T) {
	for _, text := range []string{"=1+1", "+1", "-1", "@SUM(A1)", "  =1", "＝1", `"=1"`} {
		assert.Equal(t, "'"+text, escapeFormula(text))
	}
}

func TestEscapeFormulaCoversOtherCellSeparators(t *testing.T) {
	for _, separator := range []string{";", "\t", "\r", "\n"} {
		assert.Equal(t, "Ana"+separator+"'=1", escapeFormula("Ana"+separator+"=1"))
	}
}

func TestEscapeFormulaLeavesOrdinaryTextUnchanged(t *testing.T) {
	for _, text := range []string{"", "Mary-Ann O'Brien", "12-14 Elm St", "ana@example.com"} {
		assert.Equal(t, text, escapeFormula(text))
	}
}
