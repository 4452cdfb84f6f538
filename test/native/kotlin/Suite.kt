package com.kithbell.checks

class Suite {
    private val notes = mutableListOf<String>()
    private var count = 0
    var failed = false
        private set

    fun test(
        name: String,
        body: () -> Unit,
    ) {
        count++
        runCatching(body).onFailure {
            failed = true
            println("$name: $it")
        }
    }

    fun note(text: String) {
        notes += text
    }

    fun summary(): String = (listOf("$count cases") + notes).joinToString("; ")
}

fun assertEquals(
    expected: Any?,
    actual: Any?,
) = check(expected == actual) { "expected $expected, got $actual" }
