package com.kithbell.checks

import com.kithbell.core.texts.ChatMessage
import com.kithbell.core.texts.SeenMessages
import com.kithbell.core.texts.TextPart
import com.kithbell.core.texts.joinParts

private fun message(
    text: String,
    second: Long,
) = ChatMessage("Parcel24", null, text, second * 1_000)

fun Suite.textTests() {
    val hello = message("Hello", 1_000)
    val pay = message("Pay now", 1_002)

    test("a notification that is posted again brings only its new messages") {
        val seen = SeenMessages()
        assertEquals(listOf(hello), seen.takeNew("chat", listOf(hello)))
        assertEquals(listOf(pay), seen.takeNew("chat", listOf(hello, pay)))
        assertEquals(0, seen.takeNew("chat", listOf(hello, pay)).size)
    }
    test("after a restart a burst is checked and older history is not") {
        assertEquals(listOf(hello, pay), SeenMessages().takeNew("chat", listOf(message("Yesterday", 1), hello, pay)))
    }
    test("the same words are new at another time or in another conversation") {
        val seen = SeenMessages()
        seen.takeNew("chat", listOf(hello))
        assertEquals(1, seen.takeNew("chat", listOf(message("Hello", 1_005))).size)
        assertEquals(1, seen.takeNew("other chat", listOf(hello)).size)
    }
    test("a dismissed message stays dismissed when it is posted again") {
        val seen = SeenMessages()
        seen.markDismissed("chat", pay)
        seen.takeNew("chat", listOf(hello, pay))
        assertEquals(listOf(false, true), listOf(hello, pay).map { seen.wasDismissed("chat", it) })
    }
    test("a text with no sender or an unreadable part is still checked") {
        val text = checkNotNull(joinParts(listOf(TextPart("", "one"), TextPart(null, null), TextPart(null, "three")), emptyList()))
        assertEquals(null to listOf("one", "three"), text.from to text.parts)
    }
    test("a message with no words is no event") {
        assertEquals(null, joinParts(listOf(TextPart("55501", null)), emptyList()))
    }
}
